export { AddPhoto } from './AddPhoto';
export { Photo } from './Photo';
