import { type ReactNode, useState } from 'react';
import Dialog from 'react-native-dialog';
import { radius, space, themedStyles, typeScale } from '../../theme/index.ts';
import { Button } from '../Button.tsx';
import { TextField } from '../fields/TextField.tsx';
import { Column, Row } from '../Layout.tsx';
import type { Question } from './overlayStore.ts';

export function ConfirmDialog({
  question,
  onAnswer,
}: {
  question: Question;
  onAnswer: (yes: boolean) => void;
}): ReactNode {
  const { title, text, action, cancel = 'Cancel', danger, typeToConfirm = '' } = question;
  const styles = useStyles();
  const [typed, setTyped] = useState('');
  const [answer, setAnswer] = useState<boolean>();
  // The buttons stay live while the dialog fades, so only the first answer counts.
  const answerWith = (yes: boolean) => (): void => setAnswer(first => first ?? yes);
  // The container passes these on to its modal, but its types leave them out.
  const modalProps = { onHide: () => onAnswer(answer ?? false), 'aria-label': title };

  return (
    <Dialog.Container
      visible={answer === undefined}
      onBackdropPress={answerWith(false)}
      onRequestClose={answerWith(false)}
      contentStyle={styles.content}
      headerStyle={styles.header}
      blurStyle={styles.ground}
      {...modalProps}
    >
      <Dialog.Title style={styles.title}>{title}</Dialog.Title>
      <Dialog.Description style={styles.text}>{text}</Dialog.Description>
      <Column gap="lg">
        {!!typeToConfirm && (
          <TextField
            label={`Type ${typeToConfirm} to confirm`}
            value={typed}
            onChange={setTyped}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        )}
        <Row wrap>
          <Button text={cancel} look="grey" small grow onPress={answerWith(false)} />
          <Button
            text={action}
            look={danger ? 'danger' : 'filled'}
            small
            grow
            disabled={typed.trim() !== typeToConfirm}
            onPress={answerWith(true)}
          />
        </Row>
      </Column>
    </Dialog.Container>
  );
}

const useStyles = themedStyles(colors => ({
  content: {
    width: 300,
    margin: 0,
    padding: space.xl,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  ground: { backgroundColor: colors.card },
  header: { margin: 0, marginBottom: space.lg },
  title: { ...typeScale.heading, fontWeight: 'normal', textAlign: 'left', color: colors.text },
  text: { ...typeScale.row, marginTop: space.sm, textAlign: 'left', color: colors.muted },
}));
