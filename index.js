import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { ProjectorApp } from './ProjectorApp';
import { createNativeServices } from './src/services/createNativeServices';
import { createAppStore } from './src/store/appStore';

const appStore = createAppStore(createNativeServices());

function NativeApp() {
  return <App appStore={appStore} />;
}

function NativeProjectorApp() {
  return <ProjectorApp appStore={appStore} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
AppRegistry.registerComponent('RallybeatProjector', () => NativeProjectorApp);
