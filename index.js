// First, because uuid reads the global `crypto` that this sets up.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import App from './App';
import {name} from './app.json';
import {createNativeServices} from './src/services/native';

const services = createNativeServices();
const Root = () => <App services={services} />;

AppRegistry.registerComponent(name, () => Root);
