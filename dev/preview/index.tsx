import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { PreviewApp } from './preview-app';
import { PhoneFrame } from './shell/phone-frame';
import './shell/preview.css';

// A wider window shows the frame, whose iframe loads this same page at a phone's width.
const MAX_APP_WIDTH = 900;

registerRootComponent(window.innerWidth > MAX_APP_WIDTH ? PhoneFrame : PreviewApp);
