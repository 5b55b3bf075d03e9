import { customType, datetime } from 'drizzle-orm/mysql-core';

/** ASCII text that is compared byte by byte: hashes, keys and codes. */
export const asciiColumn = customType<{
  data: string;
  config: { length: number };
  configRequired: true;
}>({
  dataType: ({ length }) => `varchar(${length}) character set ascii collate ascii_bin`,
});

export const uuidColumn = customType<{ data: string }>({
  dataType: () => 'char(36) character set ascii collate ascii_bin',
});

/** A UTC instant with millisecond precision. */
export const instantColumn = () => datetime({ mode: 'date', fsp: 3 });

/** A list of catalog values, stored comma-separated. */
export function listColumn<Value extends string>() {
  return customType<{ data: Value[]; driverData: string }>({
    dataType: () => 'varchar(255) character set ascii',
    toDriver: (values) => values.join(','),
    fromDriver: (text) => (text === '' ? [] : (text.split(',') as Value[])),
  })();
}

/** JSON in a text column, which MySQL and MariaDB return alike. */
export function jsonColumn<Value>() {
  return customType<{ data: Value; driverData: string }>({
    dataType: () => 'mediumtext',
    toDriver: (value) => JSON.stringify(value),
    fromDriver: (text) => JSON.parse(text) as Value,
  })();
}
