export {createDetector} from './detector';
