def test_renewed_proxy_certificate_is_served(production_broker, passwords):
    with production_broker.wait_for_reload():
        production_broker.issue_proxy_certificate()

    assert production_broker.connect_device("TP-1", passwords["TP-1"]).is_accepted


def test_certificate_of_the_operator_outranks_that_of_the_proxy(production_broker, passwords):
    directory = production_broker.input_directory / "secrets"

    with production_broker.wait_for_reload():
        production_broker.issue_certificate(
            directory / "certificate.pem", directory / "private-key.pem"
        )

    assert production_broker.connect_device("TP-1", passwords["TP-1"]).is_accepted
