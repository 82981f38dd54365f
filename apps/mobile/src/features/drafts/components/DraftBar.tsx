import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { confirm, Icon, LinkButton, Row, Text } from '../../../components/index.ts';
import { size } from '../../../theme/index.ts';
import type { Draft } from '../hooks/useDraft.ts';

const MARKS = {
  none: { icon: Lock, color: 'muted', text: 'Your draft saves itself. Only you see it.' },
  saving: { icon: CloudUpload, color: 'muted', text: 'Saving…' },
  saved: { icon: CloudCheck, color: 'success', text: 'Draft saved' },
  unsaved: { icon: CloudOff, color: 'warning', text: 'Not saved yet. Keep Stepwell open.' },
} as const;

interface DraftBarProps {
  draft: Draft;
  /** Adds a Discard link. Leave the editor here. */
  onDiscarded?: () => void;
}

/** Says whether the server has what was typed. It belongs above an editor's main button. */
export function DraftBar({ draft, onDiscarded }: DraftBarProps): ReactNode {
  const { icon, color, text } = MARKS[draft.status];
  const discard = async (): Promise<void> => {
    const sure = await confirm({
      title: 'Discard this draft?',
      text: 'What you have written will be lost.',
      action: 'Discard',
      cancel: 'Keep it',
      danger: true,
    });
    if (!sure) return;
    draft.discard();
    onDiscarded?.();
  };

  return (
    <Row style={{ minHeight: size.touch }}>
      <Icon icon={icon} color={color} size={16} />
      <Text
        variant="secondary"
        color={color}
        grow
        role={draft.status === 'unsaved' ? 'alert' : undefined}
      >
        {draft.refusal ? `Not saved. ${draft.refusal}` : text}
      </Text>
      {onDiscarded && draft.values && (
        <LinkButton text="Discard draft" onPress={() => void discard()} />
      )}
    </Row>
  );
}
