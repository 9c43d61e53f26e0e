import { Profiler } from 'react';

const renderedIds = [];

/** Returns a module for jest.mock, whose default component runs inside React's profiler. */
export const profileModule = (module, getId) => {
  const Component = module.default;
  const ProfiledComponent = (props) => (
    <Profiler id={getId(props)} onRender={(id) => renderedIds.push(id)}>
      <Component {...props} />
    </Profiler>
  );
  return { ...module, __esModule: true, default: ProfiledComponent };
};

/** Returns one id for each profiled render since the previous call. */
export const takeRenderedIds = () => renderedIds.splice(0);
