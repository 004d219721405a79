import type {Services} from '../../models/services';
import {createRequiredContext} from '../utils/createRequiredContext';

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
