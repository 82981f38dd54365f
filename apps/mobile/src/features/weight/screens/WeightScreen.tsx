import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import Weight from 'lucide-react-native/icons/weight';
import { type ReactNode, useState } from 'react';
import {
  Button,
  Card,
  Deferred,
  EmptyState,
  IconButton,
  LinkButton,
  RowCard,
  Screen,
  Section,
} from '../../../components/index.ts';
import { type Entry, useLogs, useProfile } from '../../../hooks/index.ts';
import { Slot, useNavigator } from '../../../navigation/index.ts';
import { MilestoneList } from '../components/MilestoneList.tsx';
import { ProgressInsights } from '../components/ProgressInsights.tsx';
import { TreatmentTimeline } from '../components/TreatmentTimeline.tsx';
import { WeightHeadline } from '../components/WeightHeadline.tsx';
import { WeightRow } from '../components/WeightRow.tsx';
import { WeightSheet } from '../components/WeightSheet.tsx';

const ENTRIES_SHOWN = 4;

export function WeightScreen(): ReactNode {
  const navigator = useNavigator();
  const profile = useProfile();
  const newest = useLogs('weight', { last: ENTRIES_SHOWN + 1 }).toReversed();
  const [sheet, setSheet] = useState<{ entry?: Entry<'weight'> }>();

  return (
    <Screen
      caption="Progress"
      title="Weight"
      actions={
        <>
          <IconButton icon={Target} label="Set goal" onPress={() => navigator.navigate('Goal')} />
          <IconButton icon={Plus} label="Log weight" look="filled" onPress={() => setSheet({})} />
        </>
      }
    >
      {newest.length === 0 ? (
        <Card>
          <EmptyState
            icon={Weight}
            color="weight"
            title="No weights yet"
            text="Your chart and your trend start with one entry."
          >
            <Button text="Log your first weight" onPress={() => setSheet({})} />
          </EmptyState>
        </Card>
      ) : (
        <>
          <Card>
            <WeightHeadline />
            <TreatmentTimeline member={profile} />
          </Card>
          <Section
            title="Entries"
            action={
              <LinkButton
                text="See all"
                label="See all entries"
                onPress={() => navigator.navigate('WeightEntries')}
              />
            }
          >
            <RowCard>
              {newest.slice(0, ENTRIES_SHOWN).map((entry, index) => (
                <WeightRow
                  key={entry.id}
                  entry={entry}
                  previous={newest[index + 1]}
                  onPress={() => setSheet({ entry })}
                />
              ))}
            </RowCard>
          </Section>
          {/* These two read the whole history. */}
          <Deferred>
            <ProgressInsights member={profile} />
            <MilestoneList />
          </Deferred>
        </>
      )}
      <RowCard>
        <Slot name="weightRows" />
      </RowCard>
      {sheet && <WeightSheet entry={sheet.entry} onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}
