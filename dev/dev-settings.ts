import AsyncStorage from '@react-native-async-storage/async-storage';

// The fakes read these, and the dev panel and the end-to-end tests write them.

export async function getDevSetting<Value>(name: string, defaultValue: Value): Promise<Value> {
  const json = await AsyncStorage.getItem(`dev.${name}`);
  return json === null ? defaultValue : (JSON.parse(json) as Value);
}

export function setDevSetting(name: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(`dev.${name}`, JSON.stringify(value));
}
