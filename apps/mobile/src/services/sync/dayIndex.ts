import type { DateRange } from '@stepwell/domain';
import { bisectLeft } from 'd3-array';

const idIn = (place: string): string => place.slice(place.indexOf('/') + 1);

/** The ids of one type of log in order of day, so that a screen parses only the days it shows. */
export class DayIndex {
  private readonly order: string[];
  private readonly places: Map<string, string>;

  /** Each place is `day/id`. */
  constructor(places: string[]) {
    this.order = places.sort();
    this.places = new Map(places.map(place => [idIn(place), place]));
  }

  put(id: string, day: string): void {
    this.remove(id);
    const place = `${day}/${id}`;
    this.order.splice(bisectLeft(this.order, place), 0, place);
    this.places.set(id, place);
  }

  remove(id: string): void {
    const place = this.places.get(id);
    if (place) this.order.splice(bisectLeft(this.order, place), 1);
    this.places.delete(id);
  }

  ids({ from = '', to = '9', last = Infinity }: Partial<DateRange> & { last?: number }): string[] {
    // '0' sorts just after the '/' that ends a day.
    const end = bisectLeft(this.order, `${to}0`);
    return this.order.slice(Math.max(bisectLeft(this.order, from), end - last), end).map(idIn);
  }
}
