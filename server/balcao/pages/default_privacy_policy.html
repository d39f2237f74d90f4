<p>Esta política explica quais dados pessoais o sindicato usa no aplicativo, para quê, e como você exerce os direitos da Lei Geral de Proteção de Dados (Lei 13.709/2018). O sindicato é o controlador desses dados.</p>
<h2>Quais dados usamos</h2>
<ul>
<li><strong>Cadastro:</strong> nome, CPF, data de nascimento, contatos, endereço, foto, empresa, cargo e matrícula.</li>
<li><strong>Dependentes:</strong> nome, data de nascimento, parentesco, CPF e foto. Os dados de crianças são informados pelo responsável.</li>
<li><strong>Serviços:</strong> consultas marcadas, declarações pedidas, mensalidades e pagamentos.</li>
<li><strong>Acesso:</strong> sessões abertas e a identificação do aparelho que recebe avisos.</li>
</ul>
<p>Notícias, benefícios, endereços e o tour virtual podem ser vistos sem conta. A filiação sindical e os dados de saúde são dados sensíveis: só os funcionários que precisam deles para atender você têm acesso.</p>
<h2>Para que usamos</h2>
<p>Para analisar seu pedido de filiação, emitir a carteirinha, marcar consultas, emitir declarações, cobrar as mensalidades, enviar avisos e cumprir obrigações legais. O tratamento se apoia no seu consentimento, na execução do vínculo de associação e no cumprimento da lei. Não vendemos dados e o aplicativo não tem anúncios.</p>
<h2>Com quem compartilhamos</h2>
<ul>
<li><strong>Convênios:</strong> ao ler o QR code que você apresenta, o estabelecimento vê o necessário para confirmar quem você é e se a carteirinha vale.</li>
<li><strong>Banco:</strong> recebe nome, CPF, endereço e valor para registrar os boletos.</li>
<li><strong>Profissionais de saúde do sindicato:</strong> veem a agenda de atendimentos.</li>
<li><strong>Fornecedores de hospedagem, e-mail e notificações:</strong> tratam dados apenas em nome do sindicato.</li>
<li><strong>Autoridades:</strong> quando a lei ou uma ordem judicial exigir.</li>
</ul>
<h2>Permissões do celular</h2>
<p>Câmera e galeria servem para as fotos que você escolhe enviar. A localização serve para mostrar você no mapa e não é enviada ao sindicato. Todas as permissões, inclusive a de notificações, são opcionais. A carteirinha fica salva no aparelho para funcionar sem internet e é apagada quando você sai da conta.</p>
<h2>Por quanto tempo guardamos</h2>
<p>Enquanto durar a sua filiação. Depois dela, ou da exclusão da conta, guardamos somente o que a lei exige, como os registros financeiros, e pelo prazo exigido. Um pedido de filiação recusado é apagado depois de 180 dias.</p>
<h2>Seus direitos</h2>
<p>Você pode pedir a confirmação do tratamento, o acesso, a correção, a cópia e a exclusão dos seus dados, saber com quem foram compartilhados e retirar o consentimento. Corrija seu cadastro em <strong>Meus dados</strong> e peça a exclusão da conta nas configurações do aplicativo.</p>
<h2>Como falar conosco</h2>
<p>Para dúvidas e pedidos sobre seus dados, procure a sede ou use os canais de atendimento da tela inicial. Você também pode reclamar à <a href="https://www.gov.br/anpd">Autoridade Nacional de Proteção de Dados</a>.</p>
