from pannio.core.runtime import PeriodicTask

PERIODIC_TASKS: list[PeriodicTask] = []
