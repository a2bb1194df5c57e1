import { type Context, createContext, use } from 'react';

import type { User } from '@/api';
import type { Services } from '@/services/create-services';
import type { UserServices } from '@/services/create-user-services';

export const ServicesContext = createContext<Services | null>(null);
export const UserServicesContext = createContext<UserServices | null>(null);
export const UserContext = createContext<User | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

/** Returns the signed-in user's services and stores. */
export function useUserServices(): UserServices {
  return useRequiredContext(UserServicesContext, 'UserServicesContext');
}

/** Returns the signed-in user. */
export function useUser(): User {
  return useRequiredContext(UserContext, 'UserContext');
}

function useRequiredContext<Value>(context: Context<Value | null>, contextName: string): Value {
  const value = use(context);
  if (value === null) throw new Error(`${contextName} has no provider above this component.`);
  return value;
}
