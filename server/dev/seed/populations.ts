import type { Language } from '../../src/catalog.js';
import { LISBON } from '../create-member.js';
import type { SkinTone } from './portrait-pool.js';

export interface Identity {
  displayName: string;
  skinTone: SkinTone;
  languages: Language[];
}

export interface Population {
  cityId: number;
  memberCount: number;
  identities: Identity[];
}

/** Interleaves the skin tones, so that neighbors in the list look different. */
function createIdentities(
  languages: Language[],
  namesBySkinTone: Partial<Record<SkinTone, string>>,
): Identity[] {
  return Object.entries(namesBySkinTone)
    .flatMap(([skinTone, nameList]) =>
      nameList.split(/\s+/).map((displayName, index, names) => ({
        identity: { displayName, skinTone: skinTone as SkinTone, languages },
        sortKey: index / names.length,
      })),
    )
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ identity }) => identity);
}

export const lisbonPopulation: Population = {
  cityId: LISBON.cityId,
  memberCount: 180,
  identities: createIdentities(['pt', 'en'], {
    light: `Rafael Jonas Pedro Tiago João Gonçalo Duarte Vasco Nuno Martim Afonso Francisco Filipe
      Ricardo Simão Lourenço Álvaro Guilherme Matteo Pablo Julien Xavier Bernardo Zé`,
    dark: `Kofi Noah Edson Malik Nelson Amadou Wilson Ivo Kwame Dário Adilson Moussa Jair Emeka
      Hélder Osvaldo Samba Eusébio`,
    tan: `Miguel Diogo Idris Yusuf Rui Hugo Sérgio Renato Marco Paulo Karim Nikos Fábio Henrique
      Arjun Samir Leandro Rodrigo Luís Artur Elias Omar`,
    pale: `Tomás Henrik Sam Emil Oliver Lukas Finn Piotr Daan Callum Anders Theo Felix Mikko Oskar
      Liam Andriy Ben Sebastião Frederico`,
    brown: `André Luca Mateo Caio Davi Thiago Gil Márcio Wesley Otávio Danilo Isaac Joel Mauro
      Vinícius Igor Kauã Cristiano`,
  }),
};

function createPopulation(
  cityId: number,
  languages: Language[],
  namesBySkinTone: Partial<Record<SkinTone, string>>,
): Population {
  const identities = createIdentities(languages, namesBySkinTone);
  return { cityId, memberCount: identities.length, identities };
}

/** Ten cities, on every inhabited continent, by GeoNames id. */
export const remotePopulations = {
  porto: createPopulation(2735943, ['pt', 'en'], {
    light: 'António Manuel Jorge Vicente Gaspar',
    tan: 'Carlos Eduardo Joaquim Mário',
    pale: 'Dinis Gustavo',
    dark: 'Celso',
  }),
  berlin: createPopulation(2950159, ['de', 'en'], {
    pale: 'Moritz Jannik Florian Tobias Matthias',
    light: 'Niklas Kai Anton',
    tan: 'Emre Deniz Tarek',
    dark: 'Joshua',
  }),
  london: createPopulation(2643743, ['en'], {
    pale: 'Alfie Rhys George Euan',
    light: 'James Harry Owen',
    tan: 'Rohan Zain',
    dark: 'Tunde Marcus Jerome',
  }),
  newYork: createPopulation(5128581, ['en'], {
    pale: 'Connor Ethan Wes',
    light: 'Eli Anthony Kevin',
    tan: 'Javier Neil',
    brown: 'Dante Julian',
    dark: 'Terrence Darius',
  }),
  mexicoCity: createPopulation(3530597, ['es', 'en'], {
    tan: 'Santiago Emiliano Diego Ángel Iván Raúl Héctor',
    light: 'Sebastián Andrés Gael Alonso',
    brown: 'Mateo Joaquín César Ulises',
  }),
  saoPaulo: createPopulation(3448439, ['pt'], {
    tan: 'Matheus Murilo Felipe',
    light: 'Enzo Heitor Lucas',
    brown: 'Gabriel Renan Douglas',
    dark: 'Everton Jefferson Robson',
  }),
  capeTown: createPopulation(3369157, ['en'], {
    dark: 'Sipho Thabo Lwazi Mandla Bongani',
    brown: 'Ashwin Keenan Riyaad',
    pale: 'Pieter Ruan',
    light: 'Jaco Dylan',
  }),
  tokyo: createPopulation(1850147, ['ja', 'en'], {
    pale: 'Haruto Ren 健太 Sota Yuki',
    light: 'Daiki Takumi Kenji 翔太 Riku Hiroshi',
  }),
  bangkok: createPopulation(1609350, ['th', 'en'], {
    tan: 'Arthit Krit Somchai Niran Tawan Chai',
    light: 'Anan Pakorn Win Kiet Thanawat',
  }),
  sydney: createPopulation(2147714, ['en'], {
    pale: 'Lachlan Angus Hamish Toby',
    light: 'Jack Cooper Minh Nate',
    tan: 'Stavros Sami',
    brown: 'Tane',
  }),
};
