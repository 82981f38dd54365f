import type { MetricType } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Segments } from '../../../components/index.ts';
import { useNavigator, useParams } from '../../../navigation/index.ts';
import { TrackerPage } from '../components/TrackerPage.tsx';
import { WaterToday } from '../components/WaterToday.tsx';
import { activity, measurements, sleep, water } from '../trackers.tsx';
import type { Tracker } from '../types.ts';

const TABS = Object.fromEntries(
  [measurements, water, sleep, activity].map(({ type, title }) => [type, title]),
);

const NARROW_PHONE = 360;

function MetricsTab<T extends MetricType>({
  tracker,
  children,
}: {
  tracker: Tracker<T>;
  children?: ReactNode;
}): ReactNode {
  const navigator = useNavigator();
  const isNarrow = useWindowDimensions().width < NARROW_PHONE;
  const tabs = (
    <Segments<MetricType>
      label="Metrics"
      options={isNarrow ? { ...TABS, measurement: 'Body' } : TABS}
      value={tracker.type}
      onChange={tab => navigator.setParams({ tab })}
    />
  );
  return (
    <TrackerPage title="Metrics" header={tabs} tracker={tracker}>
      {children}
    </TrackerPage>
  );
}

export function MetricsScreen(): ReactNode {
  const { tab } = useParams<'Metrics'>();
  if (tab === 'measurement') return <MetricsTab tracker={measurements} />;
  if (tab === 'sleep') return <MetricsTab tracker={sleep} />;
  if (tab === 'activity') return <MetricsTab tracker={activity} />;
  return (
    <MetricsTab tracker={water}>
      <WaterToday />
    </MetricsTab>
  );
}
