// The process that reads and checks customer files for the server.
import {answerServer} from '../../../otherProcess';
import {takeStep} from './steps';

answerServer(takeStep);
