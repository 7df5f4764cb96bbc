// One test file, since Jest loads the whole app anew for each.
import './screens/account';
import './screens/care';
import './screens/health';
import './screens/history';
import './screens/map';
import './screens/ride';
import './screens/safety';
import './screens/sharing';
