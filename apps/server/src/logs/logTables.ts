import type { LogRecord, LogType } from '@stepwell/domain';
import {
  ActivityEntity,
  MeasurementEntity,
  SleepEntity,
  WaterEntity,
} from '../metrics/logs.entity.ts';
import { FoodEntity, MealEntity } from '../nutrition/logs.entity.ts';
import { vetMeals } from '../nutrition/vetMeals.ts';
import type { Database } from '../platform/database/database.ts';
import {
  DoseEntity,
  ReminderEntity,
  SupplyEntity,
  SymptomEntity,
} from '../treatment/logs.entity.ts';
import { keepUrgentReports } from '../treatment/keepUrgentReports.ts';
import { vetDoses } from '../treatment/vetDoses.ts';
import { WeightEntity } from '../weight/weight.entity.ts';
import { AcknowledgementEntity, type LogEntity } from './log.entity.ts';

interface LogTable {
  entity: new () => LogEntity;
  /** Whether a change can raise or clear a flag. */
  assessed?: boolean;
  /**
   * For rules that need the database. It loads once for a batch, and gives a function that
   * completes one record or throws its `Problem`.
   */
  vet?: (
    db: Database,
    memberId: string,
    records: LogRecord[],
  ) => Promise<(record: LogRecord) => LogRecord>;
}

export const LOG_TABLES: Record<LogType, LogTable> = {
  weight: { entity: WeightEntity, assessed: true },
  dose: { entity: DoseEntity, assessed: true, vet: vetDoses },
  symptom: { entity: SymptomEntity, assessed: true, vet: keepUrgentReports },
  supply: { entity: SupplyEntity, assessed: true },
  reminder: { entity: ReminderEntity, assessed: true },
  acknowledgement: { entity: AcknowledgementEntity, assessed: true },
  food: { entity: FoodEntity },
  meal: { entity: MealEntity, vet: vetMeals },
  measurement: { entity: MeasurementEntity },
  water: { entity: WaterEntity },
  sleep: { entity: SleepEntity },
  activity: { entity: ActivityEntity },
};
