import type { PlainDate } from '@stepwell/domain';
import { Column, Entity } from 'typeorm';
import { LogEntity } from '../logs/log.entity.ts';

@Entity('food_logs')
export class FoodEntity extends LogEntity {
  @Column('text') name!: string;
}

@Entity('meal_logs')
export class MealEntity extends LogEntity {
  @Column('date') date!: PlainDate;
  @Column('text') slot!: string;
  @Column('text') foodId!: string;
  @Column('float8') grams!: number;
}
