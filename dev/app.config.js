import { describeApp } from '../app.config.js';

export default describeApp('../assets');
