import type { MealSlot, PlainDate } from '@stepwell/domain';
import { Column, Entity } from 'typeorm';
import { LogEntity } from '../logs/log.entity.ts';

@Entity('food_logs')
export class FoodEntity extends LogEntity {
  @Column('text') name!: string;
  @Column('float8', { name: 'kcal_per_100g' }) kcalPer100g!: number;
  @Column('float8') proteinG!: number;
  @Column('float8') carbsG!: number;
  @Column('float8') fatG!: number;
  @Column('text', { array: true }) alternativeFoodIds!: string[];
}

@Entity('meal_logs')
export class MealEntity extends LogEntity {
  @Column('date') date!: PlainDate;
  @Column('text') slot!: MealSlot;
  @Column('text') foodId!: string;
  @Column('float8') grams!: number;
  @Column('text') name!: string;
  @Column('float8') kcal!: number;
  @Column('float8') protein!: number;
  @Column('float8') carbs!: number;
  @Column('float8') fat!: number;
}
