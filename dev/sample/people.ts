import { profileRoutes, type Role, type Sex } from '@stepwell/domain';
import type { Person } from '../../test/support/clinicDriver.ts';
import type { Story } from './story.ts';

/** How a member's treatment has gone. */
export type Course =
  'on track' | 'missed doses' | 'plateau' | 'paused' | 'fast loss' | 'gone quiet' | 'new';

export interface SampleMember extends Person {
  course: Course;
  joinedDaysAgo: number;
  startWeightKg: number;
}

export type Cast = Record<Exclude<Role, 'member'> | 'secondDoctor', Person> & {
  /** The first is `member@`. */
  members: [SampleMember, ...SampleMember[]];
};

const emailOf = (name: string): string => `${name.toLowerCase().replace(' ', '.')}@stepwell.test`;

export const SAMPLE_LOGINS = ['member', 'doctor', 'coach', 'support', 'admin'].map(emailOf);

// Everyone here is invented.
const MEMBERS: [
  name: string,
  sex: Sex,
  born: number,
  cm: number,
  kg: number,
  joinedDaysAgo: number,
  course: Course,
][] = [
  ['Maya Willowmere', 'female', 1984, 170, 96, 77, 'on track'],
  ['Owen Thistledew', 'male', 1971, 181, 118, 66, 'on track'],
  ['Priya Moonvale', 'female', 1989, 161, 84, 59, 'missed doses'],
  ['Lena Foxmallow', 'female', 1966, 167, 102, 103, 'gone quiet'],
  ['Felix Brambleby', 'male', 1993, 186, 127, 30, 'on track'],
  ['Omar Dunwillow', 'male', 1978, 175, 109, 181, 'on track'],
  ['Greta Plumwick', 'female', 1959, 163, 91, 152, 'plateau'],
  ['Hugo Fernwhistle', 'male', 1982, 178, 113, 94, 'paused'],
  ['Ines Marrowgate', 'female', 1991, 158, 88, 44, 'on track'],
  ['Tomas Reedhollow', 'male', 1975, 183, 141, 51, 'fast loss'],
  ['Asha Pennyroyal', 'female', 1987, 165, 93, 1, 'new'],
  ['Callum Oakhurdle', 'male', 1969, 177, 116, 2, 'new'],
  ['Noor Hazelbrook', 'female', 1995, 172, 99, 123, 'on track'],
  ['Dev Sorrelwood', 'male', 1980, 171, 104, 73, 'missed doses'],
  ['Beatrix Cloverlea', 'female', 1962, 160, 87, 138, 'on track'],
  ['Kenji Ashgrove', 'male', 1986, 174, 101, 17, 'on track'],
  ['Rosa Wintermead', 'female', 1973, 168, 108, 164, 'plateau'],
  ['Idris Hollybank', 'male', 1990, 188, 132, 88, 'on track'],
  ['Freya Nettlecombe', 'female', 1998, 175, 106, 37, 'on track'],
  ['Mateo Larchfield', 'male', 1964, 169, 98, 110, 'paused'],
  ['Zainab Rushmere', 'female', 1983, 164, 95, 25, 'on track'],
  ['Anders Teaselby', 'male', 1977, 192, 136, 146, 'on track'],
  ['Chloe Yarrowdale', 'female', 1992, 166, 90, 11, 'on track'],
  ['Ravi Elderstow', 'male', 1968, 173, 107, 99, 'on track'],
  ['Wren Sedgewater', 'other', 1996, 171, 103, 54, 'on track'],
];

const FOOD_PREFS = [[], [], ['vegetarian'], [], ['dairy_free'], ['halal'], ['pescatarian']];

export async function gatherCast(story: Story): Promise<Cast> {
  const { clinic } = story;
  const staff = (role: Role, displayName: string, qualifications?: string): Promise<Person> =>
    clinic.addUser({
      role,
      email: emailOf(role),
      displayName,
      qualifications,
      takesNewMembers: true,
    });

  const members: SampleMember[] = [];
  for (const [
    index,
    [displayName, sex, born, heightCm, startWeightKg, joinedDaysAgo, course],
  ] of MEMBERS.entries()) {
    const person = await clinic.addUser({
      role: 'member',
      email: emailOf(index === 0 ? 'member' : displayName),
      displayName,
    });
    members.push({ ...person, course, joinedDaysAgo, startWeightKg });
    story.at(joinedDaysAgo, '07:00', () =>
      person.api(profileRoutes.put, {
        body: {
          ...{ displayName, sex, heightCm, startWeightKg },
          dob: `${born}-0${(index % 9) + 1}-${10 + (index % 18)}`,
          goalWeightKg: index === 0 ? 85 : Math.round(startWeightKg * 0.8),
          activityLevel: index % 3 === 1 ? 'low' : 'moderate',
          foodPrefs: FOOD_PREFS[index % FOOD_PREFS.length] ?? [],
          onGlp1: course === 'new' && index % 2 === 1,
          timeZone: story.moment.timeZone,
        },
      }),
    );
  }

  return {
    members: members as Cast['members'],
    doctor: await staff('doctor', 'Dr. Nora Quillby', 'MBBS, MRCP'),
    coach: await staff('coach', 'Theo Larkwhistle', 'Registered dietitian'),
    support: await staff('support', 'Juno Pebbleford'),
    admin: await staff('admin', 'Ada Mossgrove'),
    secondDoctor: await clinic.addUser({
      role: 'doctor',
      email: emailOf('Sam Heronby'),
      displayName: 'Dr. Sam Heronby',
      qualifications: 'MD',
    }),
  };
}
