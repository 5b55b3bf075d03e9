import type { Faker } from '@faker-js/faker';
import type { Tag } from '../../src/catalog.js';

const introductions = [
  'Architect who looks up too much while walking.',
  'Nurse on night shifts, so my mornings start at three.',
  'I teach math to teenagers and fear nothing.',
  'Pastry chef. Up at five, useless after ten.',
  'Software by day, soldering iron by night.',
  'Translator, always hunting for the right word.',
  'Cabin crew, home about half the month.',
  'Vet. Yes, you can show me photos of your pet.',
  'Carpenter with a flat full of half-finished chairs.',
  'Lawyer, but the nice kind.',
  'Finishing a PhD that has been “nearly done” for two years.',
  'I run a tiny bookshop and talk to every customer.',
  'Physio. I will notice your posture, sorry.',
  'Sound engineer, quiet in person.',
  'Florist with permanently green thumbs.',
  'Accountant with a surprisingly good record collection.',
  'Barber. Good listener by trade.',
  'Marine biologist who still gets seasick.',
  'Illustrator, usually with ink on one sleeve.',
  'Journalist. I ask a lot of questions.',
  'Train driver. Punctual for dates, too.',
  'Shy for ten minutes, then good luck stopping me.',
  'Came out late and making up for lost time.',
  'Proud uncle of three, and the favorite one.',
  'Moved here for six months, four years ago.',
  'Early riser, slow texter, loyal friend.',
  'Taller than I look in photos.',
  'Recovering workaholic, learning what weekends are.',
];

const interestSentences: [Tag, string][] = [
  ['coffee', 'I have opinions about coffee ☕'],
  ['cooking', 'I cook for six even when it’s just me.'],
  ['baking', 'My sourdough starter has a name.'],
  ['wine', 'Happiest with a glass of something orange.'],
  ['hiking', 'Most Sundays I’m on a trail by eight.'],
  ['running', 'Training, slowly, for a half marathon.'],
  ['cycling', 'I get everywhere by bike, hills included.'],
  ['swimming', 'Cold-water swimmer, and I will bring it up.'],
  ['gym', 'Gym four times a week, dessert seven.'],
  ['yoga', 'A year of yoga and I can almost touch my toes.'],
  ['climbing', 'In need of a climbing partner who doesn’t judge.'],
  ['surfing', 'Bad at surfing and completely devoted to it 🏄'],
  ['tennis', 'Decent forehand, tragic serve.'],
  ['camping', 'I own more tents than suits.'],
  ['travel', 'Always planning the next train trip.'],
  ['film', 'I stay until the end of the credits.'],
  ['theater', 'I cry at musicals and I’m not sorry.'],
  ['books', 'Three books on the go at all times 📚'],
  ['art', 'Can spend a whole afternoon in one gallery room.'],
  ['photography', 'I still shoot on film.'],
  ['history', 'I read every plaque on every building.'],
  ['liveMusic', 'Small gigs over big festivals.'],
  ['techno', 'Front left, by the speaker.'],
  ['opera', 'Cheap seats at the opera are my one luxury.'],
  ['dancing', 'First on the dance floor, last to get a taxi.'],
  ['karaoke', 'I know one karaoke song and I give it everything 🎤'],
  ['gaming', 'Will carry you in co-op.'],
  ['boardGames', 'I host a board game night and lose graciously.'],
  ['dogs', 'My dog gets the final say 🐕'],
  ['cats', 'I live in my cat’s apartment.'],
  ['plants', 'Forty houseplants and counting 🌿'],
  ['volunteering', 'Saturdays I help at the food bank.'],
];

const invitations = [
  'Tell me the best thing you ate this week.',
  'I’d rather meet for a walk than text for a month.',
  'Kindness first, the rest is negotiable.',
  'Say more than “hi” and I will too.',
  'Show me a corner of the city I don’t know.',
  'No rush. Let’s see where it goes.',
  'Bonus points if you can make me laugh before noon.',
  'Send me a song you can’t stop playing.',
  'First round is on me.',
  'Here for good company and long dinners.',
  'What are you looking forward to?',
  'Bad puns welcome.',
];

// prettier-ignore
const communityTags: Tag[] = ['bear', 'otter', 'jock', 'geek', 'queer', 'bi', 'newInTown', 'trans'];

/** A bio of one to three sentences, and tags that include the interest it mentions. */
export function createBio({ helpers }: Faker): { bio: string; tags: Tag[] } {
  const interests = helpers.arrayElements(interestSentences, { min: 3, max: 6 });
  const sentences = [
    helpers.arrayElement(introductions),
    helpers.maybe(() => interests[0]?.[1], { probability: 0.85 }),
    helpers.maybe(() => helpers.arrayElement(invitations), { probability: 0.6 }),
  ];
  return {
    bio: sentences.filter(Boolean).join(' '),
    tags: [
      ...interests.map(([tag]) => tag),
      ...helpers.arrayElements(communityTags, { min: 0, max: 1 }),
    ],
  };
}
