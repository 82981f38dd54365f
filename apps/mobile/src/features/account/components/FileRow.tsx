import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { type Glyph, IconDisc, ListRow } from '../../../components/index.ts';
import { type ColorName, useColors } from '../../../theme/index.ts';
import { useSharing } from '../hooks/useSharing.ts';
import type { MakeFile } from '../service/recordFiles.ts';

interface FileRowProps {
  title: string;
  detail: string;
  icon: Glyph;
  color: ColorName;
  make: MakeFile;
}

/** A row that makes a file and hands it to the share sheet. */
export function FileRow({ title, detail, icon, color, make }: FileRowProps): ReactNode {
  const { accent } = useColors();
  const { share, busy } = useSharing(make);
  return (
    <ListRow
      title={title}
      detail={detail}
      start={<IconDisc icon={icon} color={color} />}
      end={busy && <ActivityIndicator aria-label="Preparing the file" color={accent} />}
      onPress={share}
    />
  );
}
