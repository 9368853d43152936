/** A scheduling problem with shortest and longest lags and limited resources (RCPSP/max). Times are integers. */
export interface Problem {
  readonly capacity: Readonly<Record<string, number>>;
  readonly tasks: readonly { readonly id: string; readonly duration: number }[];
  /** Each bounds `start[to] − start[from]`; `min` may be negative. */
  readonly lags: readonly {
    readonly from: string;
    readonly to: string;
    readonly min: number;
    readonly max?: number | undefined;
  }[];
  /** Each takes `amount` from the start of `from` to the end of `to`, and nothing if that span is empty. */
  readonly holds: readonly {
    readonly resource: string;
    readonly amount: number;
    readonly from: string;
    readonly to: string;
  }[];
}

export interface SolveOptions {
  /** Units of work that may be spent, never time, so that the answer is the same on every device. */
  readonly budget?: number | undefined;
  /** Stop at the first valid schedule. */
  readonly firstOnly?: boolean | undefined;
  /** Starts whose order is followed first. It need not be valid or complete, and may name other tasks. */
  readonly hint?: Readonly<Record<string, number>> | undefined;
  /** Minimise `start[to] − start[from]` instead of the end of the last task. Lags must bound it from below. */
  readonly minimize?: { readonly from: string; readonly to: string } | undefined;
}

export interface Solution {
  /** `optimal` and `infeasible` are proved. `unknown` means that the budget ran out before any schedule. */
  readonly status: 'optimal' | 'feasible' | 'infeasible' | 'unknown';
  /** The earliest starts, from 0, that keep the chosen order and the minimised value. */
  readonly starts?: Record<string, number>;
  /** Units of work used. It can pass the budget by the set-up and one step of the search. */
  readonly spent: number;
}
