import AppProviders from './components/Common/AppProviders';
import StartupErrorBoundary from './components/Common/StartupErrorBoundary';
import AppNavigation from './components/Navigation/AppNavigation';
import JoinLinkProvider from './components/Navigation/JoinLinkProvider';
import { RuntimeProvider } from './tools/hooks/RuntimeProvider';

const App = ({ services }) => (
  <StartupErrorBoundary services={services}>
    <JoinLinkProvider>
      <RuntimeProvider services={services}>
        <AppProviders>
          <AppNavigation />
        </AppProviders>
      </RuntimeProvider>
    </JoinLinkProvider>
  </StartupErrorBoundary>
);

export default App;
