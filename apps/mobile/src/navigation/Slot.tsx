import { type ComponentType, createContext, type ReactNode, useContext } from 'react';
import type { Feature, Slots } from './feature.ts';

export const FeaturesContext = createContext<readonly Feature[]>([]);

export function useFeatures(): readonly Feature[] {
  return useContext(FeaturesContext);
}

/** Draws what every feature has put in this slot, in the order of the features. */
export function Slot<Name extends keyof Slots>({
  name,
  ...props
}: { name: Name } & Slots[Name]): ReactNode {
  const parts = useFeatures().flatMap(
    ({ slots }) => (slots?.[name] ?? []) as ComponentType<object>[],
  );
  return parts.map((Part, index) => <Part key={index} {...props} />);
}
