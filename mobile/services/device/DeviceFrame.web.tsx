export { Preview as DeviceFrame } from '../../preview/Preview';
