process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = "true";
