import {useContext} from 'react';
import {ServicesContext} from '../context/ServicesContext';

export default function useServices() {
  return useContext(ServicesContext);
}
