"""SumTick's server: adult sign-in and email delivery."""
