import { isCallBackOpen, lineState, openingHoursText } from '@stepwell/domain';
import Phone from 'lucide-react-native/icons/phone';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  dial,
  type Glyph,
  IconDisc,
  Row,
  Section,
  Text,
} from '../../../components/index.ts';
import { useClinic, useMoment } from '../../../hooks/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { type ColorName, space, useFontScale } from '../../../theme/index.ts';
import { useCallBacks } from '../hooks/useCallBacks.ts';
import { OwnCallBack } from './OwnCallBack.tsx';

interface CallTileProps {
  icon: Glyph;
  color: ColorName;
  title: string;
  detail: string;
  onPress: () => void;
}

function CallTile({ icon, color, title, detail, onPress }: CallTileProps): ReactNode {
  return (
    <Card onPress={onPress} style={[styles.tile, { flexBasis: 156 * useFontScale() }]}>
      <Row wrap gap="md">
        <IconDisc icon={icon} color={color} />
        <Column gap="xxs" style={styles.words}>
          <Text weight="semibold">{title}</Text>
          <Text variant="secondary" color="muted">
            {detail}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

export function TalkToSomeone(): ReactNode {
  const navigator = useNavigator();
  const moment = useMoment();
  const clinic = useClinic();
  const number = clinic?.supportPhone;
  const requested = useCallBacks().data?.find(isCallBackOpen);
  return (
    <Section title="Talk to someone">
      {requested && <OwnCallBack callBack={requested} />}
      <Row wrap gap="md" align="stretch">
        {!!number && (
          <CallTile
            icon={Phone}
            color="steps"
            title="Call support"
            detail={lineState(clinic, moment).text}
            onPress={() => void dial(number)}
          />
        )}
        {!requested && (
          <CallTile
            icon={PhoneIncoming}
            color="brand"
            title="Request a call back"
            detail="Choose a time"
            onPress={() => navigator.navigate('RequestCallBack')}
          />
        )}
      </Row>
      {/* A browser cannot tell whether there is a dialer, so the number is always there to copy. */}
      {!!number && (
        <Row wrap justify="space-between" style={styles.line}>
          <Text variant="secondary" weight="semibold" selectable>
            {number}
          </Text>
          <Text variant="secondary" color="muted">
            {openingHoursText(clinic, moment)}
          </Text>
        </Row>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1 },
  // Below the icon in half a row, and beside it in a whole one.
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  line: { paddingHorizontal: space.xs },
});
