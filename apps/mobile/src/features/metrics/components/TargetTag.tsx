import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Tag } from '../../../components/index.ts';

interface TargetTagProps {
  left: number;
  textOf: (amount: number) => string;
}

export function TargetTag({ left, textOf }: TargetTagProps): ReactNode {
  return left > 0 ? (
    <Tag tone="success" text={`${textOf(left)} to go`} />
  ) : (
    <Tag tone="success" icon={Check} text="Target reached" />
  );
}
