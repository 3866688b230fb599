import {useNavigation} from '@react-navigation/native';
import {
  type WorkSessionHeader,
  workSessionHeaderSchema,
} from '../types/workSessions';

/** Returns a function that resumes an active work session, or opens the report of another. */
export function useOpenWorkSession(): (workSession: WorkSessionHeader) => void {
  const navigation = useNavigation();
  return workSession => {
    const {id: workSessionId, kind, branchId, state} = workSession;
    if (state !== 'active') {
      return navigation.navigate('Report', {
        workSession: workSessionHeaderSchema.parse(workSession),
      });
    }
    switch (kind) {
      case 'checkIn':
        return navigation.navigate('CheckIn', {branchId});
      case 'checkOut':
        return navigation.navigate('CheckOut', {branchId});
      case 'reshelving':
        return navigation.navigate('Reshelving', {branchId});
      case 'inventory':
        return navigation.navigate('Inventory', {workSessionId});
      case 'shelfReading':
        return navigation.navigate('ShelfReading', {workSessionId});
    }
  };
}
