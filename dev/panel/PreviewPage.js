import { QueryClient, QueryClientProvider } from '@tanstack/react-query';

import DeviceSections from './DeviceSections';
import ServerSections from './ServerSections';
import './previewPage.css';

const queryClient = new QueryClient();

const PreviewPage = ({ deviceState, controls, settings }) => (
  <QueryClientProvider client={queryClient}>
    <main className="preview">
      <iframe className="phone" title="Field Job Photo" src={window.location.href} />
      <aside className="panel">
        <h1>Field Job Photo preview</h1>
        <DeviceSections deviceState={deviceState} controls={controls} settings={settings} />
        <ServerSections settings={settings} />
      </aside>
    </main>
  </QueryClientProvider>
);

export default PreviewPage;
