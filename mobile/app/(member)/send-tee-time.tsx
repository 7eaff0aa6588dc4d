export { SendTeeTimeScreen as default } from '../../features/chat';
