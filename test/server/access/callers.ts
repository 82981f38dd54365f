export const MEMBERS = ['owner', 'otherMember'];
export const DOCTORS = ['doctor', 'otherDoctor'];
export const COACHES = ['coach', 'otherCoach'];
export const OWNER_AND_CARE_TEAM = ['owner', 'doctor', 'coach'];
export const SIGNED_IN = [...MEMBERS, ...DOCTORS, ...COACHES, 'support', 'admin'];
export const ANYONE = ['nobody', ...SIGNED_IN];
