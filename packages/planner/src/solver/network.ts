// Longest paths between all pairs of nodes, with undo and with the reason for every bound.
//
// Invariants:
// - `distance[from * size + to]` is the tightest known bound `time[to] − time[from] ≥ d`, or NO_PATH.
// - The matrix is closed under paths and has no positive cycle, so each row is itself a schedule.
// - Every change made by `assume` is on the trail, chained to the cell's change before it.
import type { Meter } from './meter.ts';

export const NO_PATH = -(2 ** 30);

// The fields of one change on the trail. Position 0 is unused, so that 0 can mean "no change".
const CELL = 0;
const OLD_DISTANCE = 1;
const PREVIOUS = 2;
const EDGE = 3;
const STRIDE = 4;

interface Edge {
  readonly from: number;
  readonly to: number;
  readonly weight: number;
  readonly label: number;
  readonly trailStart: number;
}

export class Network {
  readonly size: number;
  readonly distance: Int32Array;
  /** The cells that the latest edge raised are `raised[0 … raisedCount)`. */
  readonly raised: Int32Array;
  raisedCount = 0;

  private readonly meter: Meter;
  private readonly edges: Edge[] = [];
  private readonly latestChange: Int32Array;
  private readonly columns: Int32Array;
  private trail = new Int32Array(1024);
  private trailEnd = STRIDE;

  /** Takes a closed matrix. */
  constructor(size: number, distance: Int32Array, meter: Meter) {
    this.size = size;
    this.distance = distance;
    this.meter = meter;
    this.raised = new Int32Array(size * size);
    this.latestChange = new Int32Array(size * size);
    this.columns = new Int32Array(size);
  }

  get edgeCount(): number {
    return this.edges.length;
  }

  between(from: number, to: number): number {
    return this.distance[from * this.size + to]!;
  }

  /** Adds `time[to] − time[from] ≥ weight`, which must not close a positive cycle. */
  assume(from: number, to: number, weight: number, label: number): void {
    const { size, distance, columns, latestChange, raised } = this;
    const fromRow = from * size;
    const toRow = to * size;
    let columnCount = 0;
    for (let column = 0; column < size; column++) {
      const onward = distance[toRow + column]!;
      if (onward + weight > distance[fromRow + column]! && onward !== NO_PATH)
        columns[columnCount++] = column;
    }
    const trail = this.reserve(size * columnCount);
    const edge = this.edges.length;
    this.edges.push({ from, to, weight, label, trailStart: this.trailEnd });

    let end = this.trailEnd;
    let raisedCount = 0;
    let rowCount = 0;
    for (let row = 0, rows = size * size; row < rows; row += size) {
      const reach = distance[row + from]! + weight;
      if (reach <= distance[row + to]! || reach - weight === NO_PATH) continue;
      rowCount++;
      for (let index = 0; index < columnCount; index++) {
        const column = columns[index]!;
        const cell = row + column;
        const through = reach + distance[toRow + column]!;
        const old = distance[cell]!;
        if (through <= old) continue;
        trail[end + CELL] = cell;
        trail[end + OLD_DISTANCE] = old;
        trail[end + PREVIOUS] = latestChange[cell]!;
        trail[end + EDGE] = edge;
        latestChange[cell] = end;
        end += STRIDE;
        distance[cell] = through;
        raised[raisedCount++] = cell;
      }
    }
    this.trailEnd = end;
    this.raisedCount = raisedCount;
    this.meter.spent += 2 * size + rowCount * columnCount + 4 * raisedCount;
  }

  /** Takes back all but the first `edgeCount` edges. */
  undo(edgeCount: number): void {
    const first = this.edges[edgeCount];
    if (!first) return;
    const { trail, distance, latestChange } = this;
    const { trailStart } = first;
    for (let change = this.trailEnd - STRIDE; change >= trailStart; change -= STRIDE) {
      const cell = trail[change + CELL]!;
      distance[cell] = trail[change + OLD_DISTANCE]!;
      latestChange[cell] = trail[change + PREVIOUS]!;
    }
    this.trailEnd = trailStart;
    this.edges.length = edgeCount;
  }

  /** Makes every edge so far a fact, which is never undone and needs no reason. */
  commit(): void {
    const { trail, latestChange, trailEnd } = this;
    for (let change = STRIDE; change < trailEnd; change += STRIDE) latestChange[trail[change + CELL]!] = 0;
    this.trailEnd = STRIDE;
    this.edges.length = 0;
  }

  /**
   * Appends the labels of edges that prove `time[to] − time[from] ≥ needed`, and returns the bound that they
   * prove. It uses the oldest path that is long enough, so the reason precedes whatever followed from the bound.
   */
  explain(from: number, to: number, needed: number, labels: number[]): number {
    const { trail, size } = this;
    const cell = from * size + to;
    let proved = this.distance[cell]!;
    let change = this.latestChange[cell]!;
    this.meter.spent += 6;
    while (change !== 0 && trail[change + OLD_DISTANCE]! >= needed) {
      proved = trail[change + OLD_DISTANCE]!;
      change = trail[change + PREVIOUS]!;
    }
    if (change === 0) return proved;

    const edge = this.edges[trail[change + EDGE]!]!;
    labels.push(edge.label);
    const onwardThen = this.distanceBefore(edge.to * size + to, change);
    const reach = edge.weight + this.explain(from, edge.from, needed - edge.weight - onwardThen, labels);
    return reach + this.explain(edge.to, to, needed - reach, labels);
  }

  private distanceBefore(cell: number, moment: number): number {
    const { trail } = this;
    let value = this.distance[cell]!;
    for (let change = this.latestChange[cell]!; change > moment; change = trail[change + PREVIOUS]!) {
      value = trail[change + OLD_DISTANCE]!;
    }
    return value;
  }

  private reserve(changes: number): Int32Array {
    const needed = this.trailEnd + changes * STRIDE;
    if (needed > this.trail.length) {
      const grown = new Int32Array(2 * needed);
      grown.set(this.trail);
      this.trail = grown;
    }
    return this.trail;
  }
}
