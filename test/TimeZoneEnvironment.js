const { TestEnvironment } = require('jest-environment-node');

/** Jest gives tests a copy of process.env, so assigning TZ there has no effect on Date. This exposes the real one. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  systemTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') process.env.TZ = this.systemTimeZone;
  }
};
