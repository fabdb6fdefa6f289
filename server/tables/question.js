import { Problem } from '../../domain/errors/index.js';

/** Stops the reading of a table until the user gives one of `choices` as the format's `setting`. */
export class Question extends Problem {
  constructor(code, details, setting, choices) {
    super(code, details);
    Object.assign(this, { setting, choices });
  }

  toJSON() {
    return { ...super.toJSON(), setting: this.setting, choices: this.choices };
  }
}
