/** Counts work. One unit is about one pass through an inner loop, so units track time on any one device. */
export interface Meter {
  spent: number;
}
