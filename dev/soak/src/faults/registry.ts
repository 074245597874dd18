import { callbackFaults } from "./callbacks";
import { crashFaults } from "./crashes";
import type { Fault } from "./fault";
import { outageFaults } from "./outages";

export const FAULTS: Fault[] = [...crashFaults, ...outageFaults, ...callbackFaults];
