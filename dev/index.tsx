import './global.css';
import { registerRootComponent } from 'expo';
import { startPhone } from './browser/startPhone';
import { Workbench } from './panel/Workbench';

// A wide window shows the panel beside a phone-sized frame, which loads this same page.
const hasRoomForPanel = window === window.top && window.innerWidth >= 800;

registerRootComponent(hasRoomForPanel ? Workbench : startPhone());
