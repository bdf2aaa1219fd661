import BookServiceScreen from './BookServiceScreen';
import RequestNoteScreen from './RequestNoteScreen';
import RequestPositionScreen from './RequestPositionScreen';

export const requestRoutes = {
  BookService: BookServiceScreen,
  RequestNote: RequestNoteScreen,
  RequestPosition: RequestPositionScreen,
};
