// Each module registers the tests for one part of the Parent Area.
import './parents/pin';
import './parents/plan';
import './parents/worksheets';
import './parents/reports';
import './parents/emptyReports';
import './parents/skillPage';
import './parents/history';
import './parents/rehearsalDetail';
import './parents/about';
