import PeriodList from '../../components/timeline/PeriodList';
import WeekFooter from './WeekFooter';
import WeekHeader from './WeekHeader';

const renderHeader = (week) => <WeekHeader week={week} />;
const renderFooter = (week) => <WeekFooter week={week} />;

/** A list of week cards. */
function WeekList({ weeks, ...listProps }) {
    return (
        <PeriodList
            periods={weeks}
            renderHeader={renderHeader}
            renderFooter={renderFooter}
            testID="weekList"
            {...listProps}
        />
    );
}

export default WeekList;
