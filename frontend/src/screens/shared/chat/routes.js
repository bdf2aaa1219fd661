import ChatScreen from './ChatScreen';

export const chatRoutes = { Chat: ChatScreen };
