/** The sites that the app offers. The API takes others too, and shows them as written. */
export const SITE_NAMES = {
  left_arm: 'Left arm',
  left_abdomen: 'Left abdomen',
  left_thigh: 'Left thigh',
  right_arm: 'Right arm',
  right_abdomen: 'Right abdomen',
  right_thigh: 'Right thigh',
};
export type InjectionSite = keyof typeof SITE_NAMES;

const NAMES = new Map(Object.entries(SITE_NAMES));

export function siteName(site: string): string {
  return NAMES.get(site) ?? site;
}
