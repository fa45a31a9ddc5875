import { registerRootComponent } from 'expo';
import { Preview } from './preview/Preview';
import { startPreview } from './preview/startPreview';

const starting = startPreview();

registerRootComponent(() => <Preview starting={starting} />);
