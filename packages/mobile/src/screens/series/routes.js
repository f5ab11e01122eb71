import AddSeriesSheet from './AddSeriesSheet';
import SeriesEditorScreen from './editor/SeriesEditorScreen';
import IncomeSetupScreen from './IncomeSetupScreen';
import EntryActionsSheet from './occurrence/EntryActionsSheet';
import OccurrenceOverrideSheet from './occurrence/OccurrenceOverrideSheet';
import SeriesListScreen from './SeriesListScreen';

export const SCREENS = {
    IncomeSetup: IncomeSetupScreen,
    SeriesEditor: SeriesEditorScreen,
    SeriesList: SeriesListScreen,
};

export const SHEETS = {
    AddSeries: AddSeriesSheet,
    EntryActions: EntryActionsSheet,
    OccurrenceOverride: OccurrenceOverrideSheet,
};
