import account from './account.json';
import backup from './backup.json';
import calendar from './calendar.json';
import common from './common.json';
import detection from './detection.json';
import documents from './documents.json';
import errors from './errors.json';
import home from './home.json';
import money from './money.json';
import onboarding from './onboarding.json';
import plans from './plans.json';
import procedures from './procedures.json';
import review from './review.json';
import settings from './settings.json';
import shifts from './shifts.json';
import tax from './tax.json';
import widget from './widget.json';
import workplaces from './workplaces.json';

export const en = {
  account,
  backup,
  calendar,
  common,
  detection,
  documents,
  errors,
  home,
  money,
  onboarding,
  plans,
  procedures,
  review,
  settings,
  shifts,
  tax,
  widget,
  workplaces,
};
