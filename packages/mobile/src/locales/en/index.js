import accounts from './accounts.json';
import backup from './backup.json';
import chart from './chart.json';
import common from './common.json';
import dashboard from './dashboard.json';
import debts from './debts.json';
import editErrors from './editErrors.json';
import figures from './figures.json';
import icons from './icons.json';
import sandbox from './sandbox.json';
import savings from './savings.json';
import schedule from './schedule.json';
import series from './series.json';
import seriesList from './seriesList.json';
import settings from './settings.json';
import sync from './sync.json';
import timeline from './timeline.json';
import validation from './validation.json';
import widget from './widget.json';

/** All English text. Each file holds the sections of one feature. */
export const en = {
    ...accounts,
    ...backup,
    ...chart,
    ...common,
    ...dashboard,
    ...debts,
    ...editErrors,
    ...figures,
    ...icons,
    ...sandbox,
    ...savings,
    ...schedule,
    ...series,
    ...seriesList,
    ...settings,
    ...sync,
    ...timeline,
    ...validation,
    ...widget,
};
