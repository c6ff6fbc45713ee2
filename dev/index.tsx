import { registerRootComponent } from 'expo';

import { PreviewApp } from './preview/preview-app';
import { installTextInputState } from './stand-ins/text-input-state';

installTextInputState();
registerRootComponent(PreviewApp);
