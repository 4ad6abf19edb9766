import { isRestDay } from '../../domain/calendar/hebrewCalendar';

/** Day 0 is Sunday, 2027-03-21. The next weeks hold a clock change, the end of a month and Pesach. */
export function toDate(day: number) {
  return new Date(Date.UTC(2027, 2, 21 + day)).toISOString().slice(0, 10);
}

/** The rules of the journal, restated with one flat record per day and no cache. Goals are identified by index. */
export class NaiveJournal {
  today = 3;
  skipsRestDays = false;
  goals = [];
  /** `${day}:${goalIndex}` to the awarded points. */
  ticks = new Map();

  addGoal(fields) {
    this.goals.push({ createdDay: this.today, deletedDay: Infinity, versions: [{ fromDay: -Infinity, ...fields }] });
  }

  editGoal(goalIndex, fields) {
    const { createdDay, versions } = this.goals[goalIndex];
    versions.push({ fromDay: createdDay === this.today ? -Infinity : this.today, ...fields });
  }

  deleteGoal(goalIndex) {
    this.goals[goalIndex].deletedDay = this.today;
  }

  backdateGoals(day) {
    for (const goal of this.goals) {
      if (goal.deletedDay === Infinity && goal.versions.at(-1).active) goal.createdDay = Math.min(goal.createdDay, day);
    }
  }

  toggleGoal(day, goalIndex) {
    const key = `${day}:${goalIndex}`;
    if (!this.ticks.delete(key)) this.ticks.set(key, this.goals[goalIndex].versions.at(-1).points);
  }

  listLiveGoalIndexes() {
    return [...this.goals.keys()].filter((index) => this.goals[index].deletedDay === Infinity);
  }

  listDays() {
    return Array.from({ length: this.today + 1 }, (_, day) => day);
  }

  getDayPoints(day) {
    return this.goals.reduce((sum, _goal, index) => sum + (this.ticks.get(`${day}:${index}`) ?? 0), 0);
  }

  listVisibleGoalIndexes(day) {
    return [...this.goals.keys()].filter((index) => {
      const { createdDay, deletedDay, versions } = this.goals[index];
      const { active, weekdays } = versions.findLast(({ fromDay }) => fromDay <= day);
      const isScheduled = active && (weekdays.length === 0 || weekdays.includes(day % 7));
      return this.ticks.has(`${day}:${index}`) || (createdDay <= day && day < deletedDay && isScheduled);
    });
  }

  countStreak(lastDay) {
    let streak = 0;
    for (let day = lastDay; day >= 0; day--) {
      if (this.getDayPoints(day) > 0) streak += 1;
      else if (day !== this.today && !(this.skipsRestDays && isRestDay(toDate(day), 'diaspora'))) break;
    }
    return streak;
  }

  summarize() {
    const days = this.listDays();
    return {
      totalPoints: [...this.ticks.values()].reduce((sum, points) => sum + points, 0),
      streaks: { current: this.countStreak(this.today), best: Math.max(...days.map((day) => this.countStreak(day))) },
      dayPoints: days.map((day) => this.getDayPoints(day)),
      visibleGoalIndexes: days.map((day) => this.listVisibleGoalIndexes(day)),
    };
  }
}
