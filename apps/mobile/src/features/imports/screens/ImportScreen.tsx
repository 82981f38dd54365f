import { countOf, type ImportQuestion } from '@stepwell/domain';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import {
  Button,
  Card,
  EmptyState,
  FailureBanner,
  Screen,
  Text,
  toast,
} from '../../../components/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { ImportPreview } from '../components/ImportPreview.tsx';
import { useWeightImport } from '../hooks/useWeightImport.ts';

const QUESTIONS: Record<ImportQuestion['asks'], string> = {
  unit: 'Which unit is it in?',
  'date order': 'Which date is meant?',
  person: 'Which one is you?',
};
const MOST_CHOICES = 30;

export function ImportScreen(): ReactNode {
  const navigator = useNavigator();
  const { question, preview, error, pickFile, answer, save } = useWeightImport();
  const count = preview?.added.length ?? 0;

  const add = (): void => {
    save();
    toast(`${countOf(count, 'weight')} added.`);
    navigator.popTo('Tabs', { screen: 'Weight' });
  };

  return (
    <Screen
      title="Import weight history"
      footer={
        <>
          {count > 0 && <Button text={`Add ${countOf(count, 'weight')}`} onPress={add} />}
          {question || preview ? (
            <Button text="Choose another file" look="grey" onPress={pickFile} />
          ) : (
            <Button text="Choose a file" onPress={pickFile} />
          )}
        </>
      }
    >
      <FailureBanner message={error} />
      {!question && !preview && (
        <EmptyState
          icon={FileUp}
          title="Bring your history with you"
          text="Export your weights from your scale’s app or your spreadsheet as a CSV file. You will see what is added first, and days that you have logged stay as they are."
        />
      )}
      {question && (
        <Card>
          <Text variant="heading">{QUESTIONS[question.asks]}</Text>
          <Text color="muted">{question.cause}</Text>
          {question.choices.slice(0, MOST_CHOICES).map(choice => (
            <Button
              key={choice.text}
              text={choice.text}
              look="tinted"
              onPress={() => answer(choice.answer)}
            />
          ))}
        </Card>
      )}
      {preview && <ImportPreview preview={preview} />}
    </Screen>
  );
}
