export const ALCOHOL_WARNING =
  'Stopping suddenly after heavy or daily drinking can be dangerous. Talk to a doctor first. Call emergency services for a seizure, confusion, hallucinations or severe shaking.';
