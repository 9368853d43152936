/** A wrong value. `field` is a path in the recipe's record, such as `steps[2].vessel`. */
export interface Problem {
  field: string;
  message: string;
}

export type Report = (field: string, message: string) => void;
